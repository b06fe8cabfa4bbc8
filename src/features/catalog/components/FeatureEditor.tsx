import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { Choices, toggled } from '../../../components/Chip';
import { FormField } from '../../../components/Field';
import { useSheetGuard } from '../../../components/Sheet';
import { Submit } from '../../../components/Submit';
import { newId } from '../../../domain/newId';
import { UNITS } from '../../../domain/quantity';
import { featureFields, readCustomFeature, type FeatureForm } from '../domain/customFeature';
import { CATEGORIES, ROOM_TYPES } from '../domain/feature';
import { UNIT_LABELS } from '../domain/unitText';
import { useCatalogWrite } from '../hooks/useCatalogWrite';

interface Props {
  /** Absent for a new feature. */
  id?: string;
  initial: FeatureForm;
  onSaved: (name: string) => void;
}

export function FeatureEditor({ id, initial, onSaved }: Props): ReactElement {
  const { control, formState, handleSubmit, setValue, watch } = useForm({ defaultValues: initial });
  const [unit, category, roomTypes] = watch(['unit', 'category', 'roomTypes']);
  useSheetGuard(formState.isDirty);
  const saving = useCatalogWrite(
    (catalog, form: FeatureForm) => catalog.saveCustom(readCustomFeature(id ?? newId(), form)),
    () => onSaved(watch('name').trim()),
  );
  const bind = (name: keyof typeof featureFields) => ({
    control,
    name,
    parse: featureFields[name],
  });
  const edit = { shouldDirty: true };
  return (
    <>
      <FormField label="Name" {...bind('name')} />
      <FormField label="Default price" kind="number" {...bind('defaultPrice')} />
      <FormField label="What the price covers" {...bind('covers')} />
      <Choices
        label="Unit"
        options={UNITS}
        labels={UNIT_LABELS}
        chosen={unit}
        onChoose={chosen => setValue('unit', chosen, edit)}
      />
      <Choices
        label="Category"
        options={CATEGORIES}
        chosen={category}
        onChoose={chosen => setValue('category', chosen, edit)}
      />
      <Choices
        label="Listed in these rooms (search finds it in any)"
        options={ROOM_TYPES}
        chosen={roomTypes}
        onChoose={room => setValue('roomTypes', toggled(roomTypes, room), edit)}
      />
      <Submit label="Save feature" action={saving} onPress={handleSubmit(saving.run)} />
    </>
  );
}
