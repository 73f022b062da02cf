import { useState } from 'react';
import { View } from 'react-native';

import { Row } from '@/components/Row';
import { useTranslation } from '@/i18n';
import { exportBackup } from '@/state/backup';
import { exportDiaryCsv } from '@/state/csvExport';

import { ActionRow } from '../ActionRow';
import { SettingsSection } from '../SettingsSection';
import { DeleteSheet } from './DeleteSheet';
import { showExportError } from './errorMessages';
import { RestoreRow } from './RestoreRow';

export function DataSection() {
  const { t } = useTranslation();
  const [isDeleteOpen, setIsDeleteOpen] = useState(false);
  return (
    <SettingsSection title={t('data.title')}>
      <View>
        <ActionRow
          icon="table-chart"
          title={t('data.exportDiary')}
          subtitle={t('data.exportHint')}
          action={exportDiaryCsv}
          onError={showExportError}
        />
        <ActionRow
          icon="save-alt"
          title={t('data.backUp')}
          subtitle={t('data.backUpHint')}
          action={exportBackup}
          onError={showExportError}
        />
        <RestoreRow />
        <Row
          icon="delete"
          title={t('data.deleteAll')}
          destructive
          onPress={() => setIsDeleteOpen(true)}
        />
        {isDeleteOpen && <DeleteSheet onClose={() => setIsDeleteOpen(false)} />}
      </View>
    </SettingsSection>
  );
}
