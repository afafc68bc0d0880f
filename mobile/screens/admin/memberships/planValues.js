import { likelyCurrency, priceText } from '@kettlehour/rules/prices';

/** What a plan's form starts with. A new plan takes the currency of the box's other `plans`. */
export const planValues = (plan, plans, { timeZone }) => ({
  name: plan?.name ?? '',
  price: plan ? priceText(plan) : '',
  currency: plan?.currency ?? plans?.[0]?.currency ?? likelyCurrency(timeZone),
  lasts: String(plan?.durationMonths ?? plan?.durationDays ?? ''),
  unit: plan?.durationDays ? 'durationDays' : 'durationMonths',
  classCount: String(plan?.classCount ?? ''),
  classesPerWeek: String(plan?.classesPerWeek ?? ''),
  classTypes: plan?.classTypes ?? [],
  oncePerPerson: plan?.oncePerPerson ?? false,
  listed: plan?.listed ?? true,
  terms: plan?.terms ?? '',
});
