import type { ReactElement } from 'react';
import { View } from 'react-native';
import { CheckRow } from '../../../components/CheckRow';
import { Choices } from '../../../components/Chip';
import { FormField } from '../../../components/Field';
import { useIsKeyboardOpen } from '../../../components/keyboard';
import { LeaveGuard } from '../../../components/LeaveGuard';
import { Screen } from '../../../components/Screen';
import { Scroller } from '../../../components/Scrollers';
import { FieldSection } from '../../../components/Section';
import { Submit } from '../../../components/Submit';
import { LAYOUTS, LogoField, PAPERS, PRICE_DETAIL_LABELS, PRICE_DETAILS } from '../../company';
import { DocumentView } from '../components/DocumentView';
import { Swatches } from '../components/Swatches';
import { useBrandingForm } from '../hooks/useBrandingForm';

const LAYOUT_LABELS = { classic: 'Classic', modern: 'Modern', compact: 'Compact' };
const PAPER_LABELS = { letter: 'US Letter', a4: 'A4' };

export function BrandingScreen(): ReactElement {
  const { values, setter, bind, ...vm } = useBrandingForm();
  const previewHeight = useIsKeyboardOpen() ? 'h-1/5' : 'h-2/5';
  return (
    <Screen title="Branding" footer={<Submit label="Save" action={vm.saving} onPress={vm.save} />}>
      <View className={`mb-2 border-y border-line ${previewHeight}`}>
        <DocumentView source={vm.example} />
      </View>
      <Scroller>
        <FieldSection title="Look">
          <Choices
            label="Layout"
            options={LAYOUTS}
            labels={LAYOUT_LABELS}
            chosen={values.layout}
            onChoose={setter('layout')}
          />
          <Swatches chosen={values.brandColor} onChoose={setter('brandColor')} />
          <FormField label="Brand color" kind="code" {...bind('brandColor')} />
          <LogoField
            logo={values.logo}
            hasBacking={values.hasLogoBacking}
            onChange={setter('logo')}
          />
          {values.logo && (
            <CheckRow
              label="Dark backing, for a white logo"
              isOn={values.hasLogoBacking}
              onChange={setter('hasLogoBacking')}
            />
          )}
          <Choices
            label="Paper"
            options={PAPERS}
            labels={PAPER_LABELS}
            chosen={values.paper}
            onChoose={setter('paper')}
          />
          <CheckRow
            label="Acceptance block with signature and date"
            isOn={values.hasSignatureBlock}
            onChange={setter('hasSignatureBlock')}
          />
        </FieldSection>
        <FieldSection title="What new quotes start with">
          <Choices
            label="Price detail"
            options={PRICE_DETAILS}
            labels={PRICE_DETAIL_LABELS}
            chosen={values.priceDetail}
            onChoose={setter('priceDetail')}
          />
          <FormField
            label="Deposit %"
            kind="number"
            placeholder="None"
            hint="Some states cap deposits."
            {...bind('depositRate')}
          />
          <FormField
            label="Terms"
            kind="paragraph"
            placeholder="Exclusions, warranty, payment"
            {...bind('terms')}
          />
        </FieldSection>
      </Scroller>
      <LeaveGuard hasChanges={vm.hasChanges} isSaved={vm.isSaved} />
    </Screen>
  );
}
