import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import type { ReactElement } from 'react';
import { Platform, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { IconButton } from '../../../components/IconButton';
import { dayOf, formatDay, noonOf, type CalendarDay } from '../../../domain/calendarDay';

interface Props {
  label: string;
  day: CalendarDay | null;
  onChange: (day: CalendarDay | null) => void;
}

/** iOS draws its picker in place once there is a day. Android opens a dialog. */
export function DayField({ label, day, onChange }: Props): ReactElement {
  const isIos = Platform.OS === 'ios';
  const startDay = day ?? dayOf(Date.now());
  const picker = {
    mode: 'date',
    value: noonOf(startDay),
    onValueChange: (_event: unknown, date: Date) => onChange(dayOf(date)),
  } as const;
  const text = day ? formatDay(day) : 'Any date';
  return (
    <View className="flex-row flex-wrap items-center justify-end gap-1 py-2.5">
      <AppText variant="strong" className="grow">
        {label}
      </AppText>
      {isIos && day ? (
        <DateTimePicker accessibilityLabel={label} {...picker} />
      ) : (
        <Button
          kind="secondary"
          icon="calendar"
          label={text}
          aria-label={`${label}: ${text}`}
          onPress={() => (isIos ? onChange(startDay) : DateTimePickerAndroid.open(picker))}
        />
      )}
      {day !== null && (
        <IconButton icon="close" label={`Clear ${label}`} onPress={() => onChange(null)} />
      )}
    </View>
  );
}
