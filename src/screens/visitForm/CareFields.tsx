import type { ReactNode } from 'react';

import type { CareEntry } from './CareEditor';
import { Button } from '../../components/Button';
import { RowGroup } from '../../components/Card';
import { Field } from '../../components/form/Field';
import { ListRow } from '../../components/ListRow';
import { FEEDING_ICONS, TOPIC_ICONS } from '../../components/topicIcons';
import { useToday } from '../../context/TodayProvider';
import { formatFeedingAmount } from '../../domain/feeding';
import { joinDetails } from '../../domain/formatting';
import { FEEDING_TYPE_LABELS } from '../../domain/labels';
import { formatTreatmentPeriod } from '../../domain/treatment';
import type { Inspection } from '../../domain/types';
import { createId } from '../../services/ids';

interface CareFieldsProps {
  inspection: Inspection;
  onOpenEntry: (entry: CareEntry) => void;
}

/** The feedings and treatments of a visit. */
export function CareFields({
  inspection: { feedings, treatments },
  onOpenEntry,
}: CareFieldsProps): ReactNode {
  const today = useToday();
  return (
    <>
      <Field label="Feeding">
        {feedings.length > 0 && (
          <RowGroup>
            {feedings.map((feeding) => (
              <ListRow
                key={feeding.id}
                icon={FEEDING_ICONS[feeding.type]}
                topic="info"
                title={FEEDING_TYPE_LABELS[feeding.type]}
                detail={formatFeedingAmount(feeding)}
                onPress={() => onOpenEntry({ kind: 'feeding', id: feeding.id })}
              />
            ))}
          </RowGroup>
        )}
        <Button
          label="Add feeding"
          icon="plus"
          variant="secondary"
          onPress={() => onOpenEntry({ kind: 'feeding', id: createId() })}
        />
      </Field>
      <Field label="Treatment">
        {treatments.length > 0 && (
          <RowGroup>
            {treatments.map((treatment) => (
              <ListRow
                key={treatment.id}
                icon={TOPIC_ICONS.treatment}
                topic="info"
                title={treatment.product}
                detail={joinDetails([treatment.dose, formatTreatmentPeriod(treatment, today)])}
                onPress={() => onOpenEntry({ kind: 'treatment', id: treatment.id })}
              />
            ))}
          </RowGroup>
        )}
        <Button
          label="Add treatment"
          icon="plus"
          variant="secondary"
          onPress={() => onOpenEntry({ kind: 'treatment', id: createId() })}
        />
      </Field>
    </>
  );
}
