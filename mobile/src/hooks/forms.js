import { zodResolver } from '@hookform/resolvers/zod';
import { changedFields, differs, withEdits } from '@kettlehour/rules/edits';
import { Refusal } from '@kettlehour/rules/refusal';
import { useNavigation } from '@react-navigation/native';
import { useEffect, useRef } from 'react';
import { get, useForm } from 'react-hook-form';
import { confirmDiscard, useUnsavedEdits } from '../stores/messages';
import { useSteadyHandler } from '../utils/useSteadyHandler';

/**
 * A react-hook-form checked by a schema from rules. `submit` hands the clean values to `save`, and puts
 * a refusal at the fields it names, or else above the SubmitButton. `dirty` says whether anything was changed.
 * A `save` that the person calls off gives false, and the edits stay unsaved. `submitTo` takes another `save`.
 */
export const useInputForm = (schema, defaultValues, save) => {
  const form = useForm({ resolver: zodResolver(schema), defaultValues });
  const saving = useRef(false);

  const showRefusal = ({ message, fields = {} }) => {
    const shown = Object.keys(fields).filter((name) => get(form.getValues(), name) !== undefined);
    for (const name of shown) form.setError(name, { message: fields[name] }, { shouldFocus: name === shown[0] });
    if (shown.length === 0) form.setError('root', { message });
  };

  const handleValid = async (values, saveValues) => {
    if (saving.current) return;
    saving.current = true;
    try {
      if ((await saveValues(values)) !== false) form.reset(form.getValues(), { keepValues: true });
    } catch (error) {
      if (!(error instanceof Refusal)) throw error;
      showRefusal(error);
    } finally {
      saving.current = false;
    }
  };

  const submitTo = (saveValues) => form.handleSubmit((values) => handleValid(values, saveValues))();
  // A field that was not redrawn still holds an earlier `submit`.
  const submit = useSteadyHandler(() => submitTo(save));

  return { ...form, submit, submitTo, dirty: form.formState.isDirty, saving };
};

/**
 * The form of a record that may change while it is open. Fields that were not edited follow `current`.
 * `save(changes, values)` gets the clean values that differ from it, or all of them if the record `isNew`, and is not
 * called when none do. `onDone` follows either way, unless `save` gives false.
 */
export const useEditForm = (schema, current, { isNew, save, onDone }) => {
  const changesIn = (values) => changedFields((!isNew && schema.safeParse(current).data) || {}, values);
  const saveChanges = (values) => {
    const changes = changesIn(values);
    return Object.keys(changes).length > 0 ? save(changes, values) : undefined;
  };
  const form = useInputForm(schema, current, async (values) => (await saveChanges(values)) !== false && onDone?.());

  const { reset, getValues } = form;
  const followed = useRef(current);
  useEffect(() => {
    if (!differs(current, followed.current)) return;
    const edited = withEdits(current, followed.current, getValues());
    const kept = { keepErrors: true, keepIsSubmitted: true, keepFieldsRef: true };
    followed.current = current;
    reset(current, { ...kept, keepValues: true });
    reset(edited, { ...kept, keepDefaultValues: true });
  });

  return { ...form, saveChanges };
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
