import { counted, figure } from '@vocab/core/wording';
import { View } from 'react-native';

import { TextButton } from '@/components/ui/Button';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Txt } from '@/components/ui/Txt';
import { showFailure } from '@/hooks/notices';
import type { ListSummary } from '@/services/lists';
import { retryCards } from '@/services/words';
import { useEnrichmentStalled } from '@/state/enrichment';

export function CardProgress({ list }: { list: ListSummary }) {
  const stalled = useEnrichmentStalled();
  const settled = list.words - list.pending;
  return (
    <>
      {list.pending > 0 && (
        <View testID="card-progress" className="gap-1.5">
          <Txt kind="small">
            {stalled
              ? `${counted(list.pending, 'card')} pending until the server can be reached.`
              : `Writing cards: ${figure(settled)} of ${figure(list.words)}`}
          </Txt>
          <ProgressBar name="Cards written" done={settled} total={list.words} />
        </View>
      )}
      {list.failed > 0 && (
        <View className="flex-row items-center">
          <Txt kind="small" tone="danger" className="flex-1">{`${counted(list.failed, 'card')} failed.`}</Txt>
          <TextButton label="Retry all" onPress={() => retryCards({ listId: list.id }).catch(showFailure)} />
        </View>
      )}
    </>
  );
}
