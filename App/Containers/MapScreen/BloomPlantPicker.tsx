import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip } from '../../Components/Chip';
import { OptionSheet } from '../../Components/OptionSheet';
import { PlantIllustration } from '../../Components/PlantIllustration';
import { useFormatter } from '../../Helpers/Formatter';
import type { PlantId } from '../../Models/Generated/api';
import { getPlantName, PLANTS } from '../../Models/Plants';

export function BloomPlantPicker({
  plantId,
  onSelect,
}: {
  plantId: PlantId;
  onSelect: (plantId: PlantId) => void;
}): ReactElement {
  const { t } = useTranslation('map');
  const { language } = useFormatter();
  const [isOpen, setIsOpen] = useState(false);
  const plantName = getPlantName(plantId, language);
  return (
    <>
      <Chip
        role="button"
        icon="flower-outline"
        trailingIcon="chevron-down"
        label={plantName}
        accessibilityLabel={`${t('choosePlant')}: ${plantName}`}
        onPress={() => setIsOpen(true)}
      />
      <OptionSheet
        isVisible={isOpen}
        title={t('choosePlant')}
        options={PLANTS.map(({ id }) => ({
          value: id,
          label: getPlantName(id, language),
          leading: <PlantIllustration plantId={id} size={36} />,
        }))}
        selectedValue={plantId}
        onSelect={onSelect}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}
