import { memo } from 'react';
import { View } from 'react-native';

import type { TimelineItem } from '../../state/timeline';
import { createStyles, DaySeparator } from '../../ui';
import { AppointmentBubble } from '../appointments/AppointmentBubble';
import { MessageBubble } from '../messaging/MessageBubble';
import { ScheduledMessageBubble } from '../messaging/ScheduledMessageBubble';
import { NoteBubble } from '../notes/NoteBubble';
import { QuoteBubble } from '../quotes/QuoteBubble';
import { RequestBubble } from '../requests/RequestBubble';
import { CallCard } from './call/CallCard';

type TimelineRowProps = { item: TimelineItem; dayLabel?: string; isHighlighted: boolean };

export const TimelineRow = memo(function TimelineRow({ item, dayLabel, isHighlighted }: TimelineRowProps) {
  const styles = useStyles();
  return (
    <>
      {!!dayLabel && <DaySeparator label={dayLabel} />}
      <View style={isHighlighted && styles.highlighted} testID={isHighlighted ? 'highlighted-item' : undefined}>
        {renderBubble(item)}
      </View>
    </>
  );
});

function renderBubble(item: TimelineItem) {
  switch (item.type) {
    case 'call':
      return <CallCard call={item.row} />;
    case 'message':
      return <MessageBubble message={item.row} />;
    case 'scheduledMessage':
      return <ScheduledMessageBubble scheduledMessage={item.row} />;
    case 'appointment':
      return <AppointmentBubble appointment={item.row} />;
    case 'quote':
      return <QuoteBubble quote={item.row} />;
    case 'request':
      return <RequestBubble request={item.row} />;
    case 'note':
      return <NoteBubble note={item.row} />;
  }
}

const useStyles = createStyles((colors) => ({
  highlighted: { backgroundColor: colors.warningContainer, boxShadow: `inset 3px 0 0 ${colors.warning}` },
}));
