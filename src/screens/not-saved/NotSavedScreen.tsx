import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { EmptyState } from '@/components/feedback/EmptyState';
import { PanelList } from '@/components/layout/PanelList';
import { Text } from '@/components/Text';
import { useNotSavedItems } from '@/data/sync';

import { NotSavedCard } from './parts/NotSavedCard';

export function NotSavedScreen(): ReactNode {
  const items = useNotSavedItems();
  const navigation = useNavigation();
  return (
    <PanelList
      title="Not saved"
      panel={
        <Text color="secondaryText">
          If the server refuses a change, what you entered waits here until you fix or dismiss it.
        </Text>
      }
      items={items}
      getKey={(item) => item.id}
      renderItem={(item) => <NotSavedCard item={item} />}
      empty={
        <EmptyState
          icon="cloud-check"
          tone="positive"
          title="Nothing to fix"
          message="None of your changes needs attention."
          action={{ label: 'Done', onPress: navigation.goBack }}
        />
      }
    />
  );
}
