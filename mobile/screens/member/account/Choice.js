import { Field, Segments } from '../../../components';

/** A setting with a few values. `titles` maps each to its words. */
const Choice = ({ label, hint, titles, ...segments }) => (
  <Field label={label} hint={hint}>
    <Segments
      label={label}
      options={Object.entries(titles).map(([value, title]) => ({ value, title }))}
      {...segments}
    />
  </Field>
);

export default Choice;
