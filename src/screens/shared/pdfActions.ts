import { createShareTask } from './fileTasks';
import type { FileAction } from './FileTaskScreen';
import { TOPIC_ICONS } from '../../components/topicIcons';
import type { FileAccess, PrintDocument } from '../../services/fileAccess';

export function createPdfActions(
  fileAccess: FileAccess,
  createDocument: () => Promise<PrintDocument>,
): Record<'shareAction' | 'printAction', FileAction> {
  return {
    shareAction: {
      label: 'Share PDF',
      icon: TOPIC_ICONS.share,
      task: createShareTask('PDF', async () => fileAccess.sharePdf(await createDocument())),
    },
    printAction: {
      label: 'Print',
      icon: TOPIC_ICONS.print,
      task: createShareTask('PDF', async () => fileAccess.printDocument(await createDocument())),
    },
  };
}
