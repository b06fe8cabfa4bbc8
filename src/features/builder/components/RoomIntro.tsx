import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { Icon } from '../../../components/Icon';
import { Notice } from '../../../components/Notice';
import { ButtonRow } from '../../../components/Screen';
import { Touch } from '../../../components/Touch';
import { useChangePreferences, usePreferences } from '../../../infrastructure/hooks/usePreferences';
import { useAppNavigation } from '../../../infrastructure/routes';
import { ROOM_PRESETS, type RoomType, type StarterSet } from '../../catalog';

function Reminders({ roomType, onTurnOff }: { roomType: RoomType; onTurnOff: () => void }) {
  const [isOpen, setIsOpen] = useState(false);
  const { reminders } = ROOM_PRESETS[roomType];
  return reminders.length === 0 ? null : (
    <View>
      <Touch
        repeats
        aria-expanded={isOpen}
        className="flex-row items-center gap-2"
        onPress={() => setIsOpen(!isOpen)}
      >
        <Icon name="reminders" size={18} />
        <AppText variant="label" tone="muted" className="flex-1">
          Code reminders
        </AppText>
        <Icon name={isOpen ? 'collapse' : 'expand'} size={18} />
      </Touch>
      {isOpen && (
        <View className="gap-2 rounded-2xl border border-line bg-card p-3">
          {reminders.map(({ text, source }) => (
            <AppText key={text} variant="small">
              {text}{' '}
              <AppText variant="caption" tone="muted">
                {source}
              </AppText>
            </AppText>
          ))}
          <AppText variant="caption" tone="muted">
            Often required in the US. Your local code decides. These never print.
          </AppText>
          <Button kind="link" label="Turn off reminders" onPress={onTurnOff} />
        </View>
      )}
    </View>
  );
}

interface Props {
  roomType: RoomType;
  onApplySet: (set: StarterSet) => void;
  onAddCustomItem: () => void;
}

/** What stands above a room's catalog. None of it blocks anything. */
export function RoomIntro({ roomType, onApplySet, onAddCustomItem }: Props): ReactElement {
  const navigation = useAppNavigation();
  const { showsStarterPriceNote, showsReminders } = usePreferences();
  const changing = useChangePreferences();
  return (
    <View className="-mb-3 gap-1 px-4 pt-2.5">
      <Notice message={changing.error} />
      <ButtonRow>
        {ROOM_PRESETS[roomType].starterSets.map(set => (
          <Button
            key={set.name}
            kind="secondary"
            label={`${set.name} set`}
            className="grow"
            onPress={() => onApplySet(set)}
          />
        ))}
        <Button
          kind="secondary"
          label="Custom item"
          aria-label="Add custom item"
          className="grow"
          onPress={onAddCustomItem}
        />
      </ButtonRow>
      {showsStarterPriceNote && (
        <View className="pt-1">
          <Notice
            kind="info"
            message="These are starter prices."
            actions={[{ label: 'Set yours', onPress: () => navigation.navigate('Catalog') }]}
            onDismiss={() => changing.run({ showsStarterPriceNote: false })}
          />
        </View>
      )}
      {showsReminders && (
        <Reminders roomType={roomType} onTurnOff={() => changing.run({ showsReminders: false })} />
      )}
    </View>
  );
}
