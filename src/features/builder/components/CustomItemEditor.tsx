import { useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { View } from 'react-native';
import { CheckRow } from '../../../components/CheckRow';
import { Choices } from '../../../components/Chip';
import { FormField } from '../../../components/Field';
import { useSheetGuard } from '../../../components/Sheet';
import { Submit } from '../../../components/Submit';
import { newId } from '../../../domain/newId';
import { UNITS } from '../../../domain/quantity';
import { BLANK_FEATURE, readCustomFeature, UNIT_LABELS, useCatalogWrite } from '../../catalog';
import type { RoomLines } from '../application/RoomLines';
import { customItemFields, customLine, putLine, type CustomItemForm } from '../domain/lineEdits';

interface Props {
  lines: RoomLines;
  initialName: string;
  onAdded: () => void;
}

export function CustomItemEditor({ lines, initialName, onAdded }: Props): ReactElement {
  const { control, formState, handleSubmit, setValue, watch } = useForm<CustomItemForm>({
    defaultValues: { name: initialName, unit: 'each', unitPrice: '', quantity: '1' },
  });
  // One id for every try, so that a retry cannot add the feature twice.
  const [featureId] = useState(newId);
  const [isKept, setIsKept] = useState(false);
  const unit = watch('unit');
  useSheetGuard(formState.isDirty);
  const adding = useCatalogWrite(async (catalog, form: CustomItemForm) => {
    const line = customLine(form, isKept ? featureId : null);
    if (isKept) {
      const feature = { name: form.name, unit, defaultPrice: form.unitPrice };
      const roomTypes = [lines.room.roomType];
      await catalog.saveCustom(
        readCustomFeature(featureId, { ...BLANK_FEATURE, ...feature, roomTypes }),
      );
    }
    lines.change(room => putLine(room, line));
  }, onAdded);
  const parsers = customItemFields(unit);
  const bind = (name: keyof typeof parsers) => ({ control, name, parse: parsers[name] });
  return (
    <>
      <FormField label="Name" autoFocus={initialName === ''} {...bind('name')} />
      <View className="flex-row flex-wrap gap-3">
        <View className="grow basis-32">
          <FormField
            label="Unit price"
            kind="number"
            autoFocus={initialName !== ''}
            {...bind('unitPrice')}
          />
        </View>
        <View className="grow basis-32">
          <FormField label="Quantity" kind="number" {...bind('quantity')} />
        </View>
      </View>
      <Choices
        options={UNITS}
        labels={UNIT_LABELS}
        chosen={unit}
        onChoose={chosen => setValue('unit', chosen)}
      />
      <CheckRow label="Also save to my catalog" isOn={isKept} onChange={setIsKept} />
      <Submit label="Add item" action={adding} onPress={handleSubmit(adding.run)} />
    </>
  );
}
