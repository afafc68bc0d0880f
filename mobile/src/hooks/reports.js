import { queryKeys } from '@kettlehour/rules/queryKeys';
import { headingKey } from '@kettlehour/rules/files/table';
import { addMonths } from '@kettlehour/rules/time';
import { keepPreviousData, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useServices } from '../services/ServicesContext';
import { whenIdle } from '../utils/whenIdle';
import { useBoxToday, useMe } from './me';
import { useReadAhead } from './readAhead';
import { useOnline, useRead, useWrite } from './server';

export const monthReportRead = (boxId, month) => [
  queryKeys.monthReport(boxId, month),
  (api) => api.reports.month(boxId, month),
];

/** The month before is read ahead. */
export const useMonthReport = (month) => {
  const { id: boxId } = useMe().box;
  const readAhead = useReadAhead();
  const report = useRead(...monthReportRead(boxId, month), {
    // Offline, another month's figures would stay under this one's name.
    placeholderData: useOnline() ? keepPreviousData : undefined,
  });
  const hasEarlier = report.data?.month === month && month > report.data.firstMonth;
  useEffect(() => {
    if (hasEarlier) whenIdle().then(() => readAhead(...monthReportRead(boxId, addMonths(month, -1))));
  }, [readAhead, boxId, month, hasEarlier]);
  return report;
};

export const slippingRead = (boxId) => [queryKeys.slipping(boxId), (api) => api.reports.slipping(boxId)];

export const useSlipping = () => useRead(...slippingRead(useMe().box.id));

/** Marks a slipping member as contacted, given true, or takes that back. */
export const useSetContacted = ({ id }) => {
  const { box } = useMe();
  const queryClient = useQueryClient();
  const key = queryKeys.slipping(box.id);
  return useWrite((api, isContacted) => api.reports[isContacted ? 'setContacted' : 'undoContacted'](box.id, id), {
    refreshes: [key],
    onDone: (mark, isContacted) =>
      queryClient.setQueryData(key, (rows) =>
        rows?.map((row) => (row.id === id ? { ...row, contacted: isContacted ? mark : null } : row)),
      ),
  });
};

/** Takes an export's `name`, `separator` and perhaps `year`, and opens the share sheet with its file. */
export const useBoxExport = () => {
  const { box } = useMe();
  const today = useBoxToday();
  const { share } = useServices();
  return useWrite(async (api, { name, separator, year }) =>
    share({
      csv: await api.reports.exportFile(box.id, name, { separator, year }),
      fileName: `${[headingKey(box.name).slice(0, 40), name, year ?? today].filter(Boolean).join('-')}.csv`,
    }),
  );
};
