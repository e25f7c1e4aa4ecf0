import { MAX_IMPORT_BYTES } from '@vocab/core/limits';
import { useEffect, useRef, useState } from 'react';

import { saveSettings } from '@/services/settings';
import { useSettings, type ImportDraft } from '@/state/settings';

import { showFailure } from './notices';

const TYPING_PAUSE_MS = 250;

/** The import form's text, stored at each pause in typing and on leaving. */
export function useImportDraft() {
  const [draft, setDraft] = useState(() => useSettings.getState().importDraft);
  const unsaved = useRef<ImportDraft | null>(null);

  function flush(): void {
    const importDraft = unsaved.current;
    unsaved.current = null;
    if (importDraft && importDraft.text.length <= MAX_IMPORT_BYTES) {
      saveSettings({ importDraft }).catch(showFailure);
    }
  }

  useEffect(() => {
    const timer = setTimeout(flush, TYPING_PAUSE_MS);
    return () => clearTimeout(timer);
  }, [draft]);
  useEffect(() => flush, []);

  function change(patch: Partial<ImportDraft>): void {
    unsaved.current = { ...draft, ...patch };
    setDraft(unsaved.current);
  }

  return { draft, change, flush };
}
