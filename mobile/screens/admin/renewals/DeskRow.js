import { Avatar, PanelRow, Text, useIsNarrow } from '../../../components';

/** A member over `what` they are listed for and `when`, in the `tone` of its urgency. */
const DeskRow = ({ member, what, when, tone, ...row }) => {
  const isNarrow = useIsNarrow();
  const detail = (
    <>
      <Text variant="detail" tone="inkSoft">
        {what}
      </Text>
      {when && (
        <Text variant="label" tone={tone}>
          {when}
        </Text>
      )}
    </>
  );
  return (
    <PanelRow
      picture={!isNarrow && <Avatar person={member} />}
      title={member.name}
      detail={detail}
      chevron={false}
      {...row}
    />
  );
};

export default DeskRow;
