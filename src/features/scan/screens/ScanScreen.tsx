import { type ReactElement, useState } from 'react';

import { GradientHeader, Screen, ScrollContent } from '../../../shared/components';
import { ObjectScanner } from '../../../shared/components/scanner/ObjectScanner';
import { t } from '../../../shared/i18n';
import { useRecord } from '../../../shared/store/hooks';
import { ScannedObject } from '../components/ScannedObject';

export function ScanScreen(): ReactElement {
  const [objectId, setObjectId] = useState<string | null>(null);
  const object = useRecord('objects', objectId);
  return (
    <Screen>
      <GradientHeader title={t(object ? 'scan.result.title' : 'scan.title')} />
      {object ? (
        <ScannedObject object={object} onScanAgain={() => setObjectId(null)} />
      ) : (
        <ScrollContent>
          <ObjectScanner onChoose={setObjectId} />
        </ScrollContent>
      )}
    </Screen>
  );
}
