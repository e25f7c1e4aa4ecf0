import { useState } from 'react';

import { EXACT_TYPING } from '@/components/ui/Field';
import { InlineForm } from '@/components/ui/InlineForm';
import { Txt } from '@/components/ui/Txt';
import type { ListSummary } from '@/services/lists';
import { addWord } from '@/services/words';

export function AddWordForm({ list, onClose }: { list: ListSummary; onClose(): void }) {
  const [lastAdded, setLastAdded] = useState<string | null>(null);
  return (
    <>
      <InlineForm
        {...EXACT_TYPING}
        label="New word"
        placeholder="Word or phrase"
        action="Add"
        onSubmit={(text) => addWord(list.id, text).then(() => setLastAdded(text.trim()))}
        onCancel={onClose}
      />
      {lastAdded !== null && (
        <Txt kind="small" tone="success" role="status">{`Added “${lastAdded}” at the end of the list.`}</Txt>
      )}
    </>
  );
}
