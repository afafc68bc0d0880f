import { replaceEqualDeep } from '@tanstack/react-query';
import { memo } from 'react';

const isSame = ({ form: formBefore, ...before }, { form, ...after }) =>
  form.control === formBefore.control && replaceEqualDeep(before, after) === before;

/** `memo` for fields, whose `form` is new at each render. They must read it through hooks, not `watch` or `formState`. */
const memoField = (Fields) => memo(Fields, isSame);

export default memoField;
