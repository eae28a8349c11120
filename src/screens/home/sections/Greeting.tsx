import { formatLongDay } from '@waypurse/domain/calendar/format';
import { getLocalTime } from '@waypurse/domain/calendar/instant';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Icon, type IconName } from '@/components/Icon';
import { Inline } from '@/components/layout/Stack';
import { Text } from '@/components/Text';
import { useNow, useToday } from '@/data/clock';
import { useUser } from '@/data/ledger';

function getGreeting(time: string): { text: string; icon: IconName } {
  if (time < '05:00' || time >= '18:00') return { text: 'Good evening', icon: 'weather-night' };
  return time < '12:00'
    ? { text: 'Good morning', icon: 'weather-sunset-up' }
    : { text: 'Good afternoon', icon: 'white-balance-sunny' };
}

export function Greeting(): ReactNode {
  const today = useToday();
  const { text, icon } = getGreeting(getLocalTime(useNow()));
  const firstName = useUser().displayName?.split(' ')[0];
  return (
    <>
      <Inline gap="label">
        <Icon name={icon} size="xs" color="secondaryText" />
        <Text variant="label" style={styles.date}>
          {formatLongDay(today, today)}
        </Text>
      </Inline>
      <Text role="heading" variant="greeting" numberOfLines={2}>
        {firstName ? `${text}, ` : text}
        <Text variant="greetingName">{firstName}</Text>
      </Text>
    </>
  );
}

const styles = StyleSheet.create({ date: { flexShrink: 1 } });
