import type { ReactNode } from 'react';

import { HexagonIcon } from '../../components/illustrations/HexagonIcon';
import { MessageView } from '../../components/MessageView';
import type { ApiaryFilter } from '../../domain/apiary';

interface NoMatchingHivesProps {
  filter: ApiaryFilter;
  searchQuery: string;
}

export function NoMatchingHives({ filter, searchQuery }: NoMatchingHivesProps): ReactNode {
  if (searchQuery.trim() !== '') {
    return (
      <MessageView
        illustration={<HexagonIcon name="text-search" />}
        title="No hives found"
        message={
          filter === 'all' ? 'Try part of the name.' : 'Try part of the name, or switch to All.'
        }
      />
    );
  }
  const illustration = <HexagonIcon name="check" />;
  return filter === 'due' ? (
    <MessageView
      illustration={illustration}
      title="Nothing is due"
      message="Hives appear here on the day of their next check."
    />
  ) : (
    <MessageView
      illustration={illustration}
      title="Nothing flagged"
      message="Queen trouble, high mite counts and falling strength appear here."
    />
  );
}
