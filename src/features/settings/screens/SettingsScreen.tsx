import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { CheckRow } from '../../../components/CheckRow';
import { ConfirmSheet } from '../../../components/ConfirmSheet';
import { MenuRow } from '../../../components/MenuRow';
import { Notice } from '../../../components/Notice';
import { Screen } from '../../../components/Screen';
import { Scroller } from '../../../components/Scrollers';
import { Section } from '../../../components/Section';
import { Sheet } from '../../../components/Sheet';
import { TextPrompt } from '../../../components/TextPrompt';
import { parseCurrencySymbol } from '../../company';
import { useSettings } from '../hooks/useSettings';

export function SettingsScreen(): ReactElement {
  const { open, preferences, ...vm } = useSettings();
  return (
    <Screen isTop title="Settings">
      <Scroller>
        <Notice message={vm.sheet ? undefined : vm.changing.error} />
        <Section title="Your company">
          <MenuRow
            leadsOn
            icon="company"
            label="Company profile"
            value={vm.companyName}
            onPress={() => open('Company')}
          />
          <MenuRow
            leadsOn
            icon="branding"
            label="Branding"
            value="Layout, color, logo and terms"
            onPress={() => open('Branding')}
          />
        </Section>
        <Section title="Quoting">
          <MenuRow
            leadsOn
            icon="catalog"
            label="Price catalog"
            value="Your prices and features"
            onPress={() => open('Catalog')}
          />
          <MenuRow
            leadsOn
            icon="currency"
            label="Currency symbol"
            value={preferences.currencySymbol}
            onPress={() => vm.setSheet('currency')}
          />
          <View className="py-2 pl-2">
            <CheckRow
              label="Show code reminders in rooms"
              isOn={preferences.showsReminders}
              onChange={showsReminders => vm.changing.run({ showsReminders })}
            />
          </View>
        </Section>
        <Section title="Your data">
          <MenuRow
            leadsOn
            icon="export"
            label="Export CSV"
            value="Accepted and declined quotes"
            onPress={() => open('Export')}
          />
          <MenuRow
            isDanger
            icon="remove"
            label="Delete all data"
            onPress={() => vm.setSheet('wipe')}
          />
        </Section>
        <AppText variant="small" tone="muted" className="text-center">
          Everything stays on this phone. No account, no server.
        </AppText>
      </Scroller>
      {vm.sheet === 'currency' && (
        <Sheet title="Currency" onClose={vm.closeSheet}>
          <TextPrompt
            label="Currency symbol"
            hint="Quotes that were sent keep their symbol."
            initial={preferences.currencySymbol}
            parse={parseCurrencySymbol}
            submitLabel="Save"
            action={vm.changingSymbol}
          />
        </Sheet>
      )}
      {vm.sheet === 'wipe' && (
        <ConfirmSheet
          title="Delete all data?"
          message="Every quote, PDF and export goes for good, with your company details, logo and prices. Numbering restarts at Q-0001."
          confirmLabel="Delete everything"
          action={vm.wiping}
          onClose={vm.closeSheet}
        />
      )}
    </Screen>
  );
}
