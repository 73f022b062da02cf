import { formatDiaryCsv } from '@/domain/csvExport';
import { toLocalDate } from '@/domain/localDate';
import { getServices } from '@/services';

import { getDatabase } from './database';
import { getZonedTime } from './time';
import { showToast } from './toast';

export async function exportDiaryCsv(): Promise<void> {
  const entries = await getDatabase().read((db) => db.userRecords.selectDiaryEntries());
  if (entries.length === 0) {
    showToast('info', 'data.diaryEmpty');
    return;
  }
  await getServices().files.exportFile({
    name: `napewell-diary-${toLocalDate(getZonedTime())}.csv`,
    mimeType: 'text/csv',
    text: formatDiaryCsv(entries),
  });
}
