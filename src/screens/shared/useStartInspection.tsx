import { useNavigation } from '@react-navigation/native';
import { useCallback, useState, type ReactNode } from 'react';
import { Keyboard } from 'react-native';

import { DraftPrompt } from './DraftPrompt';
import { returnToOpenEditor } from './stackActions';
import { useServices } from '../../context/DependencyContext';
import { findDraft } from '../../db/inspectionRepository';
import type { Inspection } from '../../domain/types';
import type { AppNavigation } from '../../navigation/routes';

interface InspectionStarter {
  startInspection: (hiveId: string) => void;
  draftPrompt: ReactNode;
}

export function useStartInspection(): InspectionStarter {
  const navigation = useNavigation<AppNavigation>();
  const { database } = useServices();
  const [draft, setDraft] = useState<Inspection | null>(null);

  const openWizard = useCallback(
    (hiveId: string) => {
      setDraft(null);
      // After a double tap the wizard is already on top.
      if (navigation.isFocused()) navigation.push('Wizard', { hiveId });
    },
    [navigation],
  );

  const startInspection = useCallback(
    (hiveId: string) => {
      Keyboard.dismiss();
      if (!navigation.isFocused() || returnToOpenEditor(navigation, hiveId)) return;
      void database
        .runQuery((sql) => findDraft(sql, hiveId))
        // The wizard reads the draft again, and reports a failure.
        .catch(() => null)
        .then((storedDraft) => (storedDraft ? setDraft(storedDraft) : openWizard(hiveId)));
    },
    [database, navigation, openWizard],
  );

  return {
    startInspection,
    draftPrompt: draft && (
      <DraftPrompt
        draft={draft}
        onOpenWizard={() => openWizard(draft.hiveId)}
        onDismiss={() => setDraft(null)}
      />
    ),
  };
}
