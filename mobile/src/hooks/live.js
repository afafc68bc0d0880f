import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { keepConnected } from '../services/connection';
import { refreshAfterWrite } from '../services/refresh';
import { useServices } from '../services/ServicesContext';
import { syncOutbox } from '../services/sync';

/** Stays in a `box` or `class` room while mounted. */
export const useRoom = (kind, id) => {
  const { realtime } = useServices();
  useEffect(() => (id ? realtime.join(kind, id) : undefined), [realtime, kind, id]);
};

/** The socket, its events and the outbox, for as long as someone is signed in. */
export const useServerConnection = () => {
  const services = useServices();
  const queryClient = useQueryClient();
  useEffect(() => {
    const stops = [
      keepConnected(services, queryClient),
      syncOutbox(services.api, ({ refreshes }) => refreshAfterWrite(queryClient, refreshes)),
    ];
    return () => stops.forEach((stop) => stop());
  }, [services, queryClient]);
};
