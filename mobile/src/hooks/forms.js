import { zodResolver } from '@hookform/resolvers/zod';
import { Refusal } from '@kettlehour/rules/refusal';
import { useNavigation } from '@react-navigation/native';
import { useEffect, useRef } from 'react';
import { get, useForm } from 'react-hook-form';
import { confirmDiscard, useUnsavedEdits } from '../stores/messages';

/**
 * A react-hook-form checked by a schema from rules. `submit` hands the clean values to `save`, and puts
 * a refusal at the fields it names, or else above the SubmitButton. `dirty` says whether anything was changed.
 * A `save` that the person calls off gives false, and the edits stay unsaved.
 */
export const useInputForm = (schema, defaultValues, save) => {
  const form = useForm({ resolver: zodResolver(schema), defaultValues });
  const saving = useRef(false);

  const showRefusal = ({ message, fields = {} }) => {
    const shown = Object.keys(fields).filter((name) => get(form.getValues(), name) !== undefined);
    for (const name of shown) form.setError(name, { message: fields[name] }, { shouldFocus: name === shown[0] });
    if (shown.length === 0) form.setError('root', { message });
  };

  const handleValid = async (values) => {
    if (saving.current) return;
    saving.current = true;
    try {
      if ((await save(values)) !== false) form.reset(form.getValues(), { keepValues: true });
    } catch (error) {
      if (!(error instanceof Refusal)) throw error;
      showRefusal(error);
    } finally {
      saving.current = false;
    }
  };

  return { ...form, submit: () => form.handleSubmit(handleValid)(), dirty: form.formState.isDirty, saving };
};

/** Asks before a screen is left with unsaved edits, except from inside `save`. Returns a way back that never asks. */
export const useLeaveGuard = ({ dirty, saving }) => {
  const navigation = useNavigation();
  const waived = useRef(false);
  useUnsavedEdits(dirty);
  useEffect(
    () =>
      navigation.addListener('beforeRemove', async (event) => {
        if (!dirty || saving.current || waived.current) return;
        event.preventDefault();
        if (await confirmDiscard()) navigation.dispatch(event.data.action);
      }),
    [navigation, dirty, saving],
  );
  return () => {
    waived.current = true;
    navigation.goBack();
  };
};
