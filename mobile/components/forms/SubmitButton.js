import { useFormState } from 'react-hook-form';
import Column from '../basics/Column';
import Icon from '../basics/Icon';
import Row from '../basics/Row';
import Text from '../basics/Text';
import ActionButton from '../controls/ActionButton';

/** Submits a form, under any failure that belongs to no field. */
const SubmitButton = ({ form, ...button }) => {
  const { errors, isSubmitting } = useFormState({ control: form.control });
  return (
    <Column gap={10}>
      {errors.root && (
        <Row role="alert">
          <Icon name="alert-circle" tone="danger" />
          <Text variant="label" tone="danger" grow>
            {errors.root.message}
          </Text>
        </Row>
      )}
      <ActionButton busy={isSubmitting} onPress={form.submit} {...button} />
    </Column>
  );
};

export default SubmitButton;
