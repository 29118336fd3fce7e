import type { JournalServices } from '../../services/journalServices';
import { photoFiles } from './photoFiles';
import { photoPicker } from './photoPicker';

export function createJournalAdapters(): JournalServices {
  return { photoPicker, photoFiles };
}
