import { InlineForm } from '@/components/ui/InlineForm';
import { renameList, type ListSummary } from '@/services/lists';

export function RenameForm({ list, onClose }: { list: ListSummary; onClose(): void }) {
  return (
    <InlineForm
      label="List name"
      initial={list.name}
      action="Save"
      onSubmit={(name) => renameList(list.id, name).then(onClose)}
      onCancel={onClose}
    />
  );
}
