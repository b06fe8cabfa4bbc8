import type { ReactElement } from 'react';
import { AppText } from '../../../components/AppText';
import { FormField } from '../../../components/Field';
import { LeaveGuard } from '../../../components/LeaveGuard';
import { Screen } from '../../../components/Screen';
import { Scroller } from '../../../components/Scrollers';
import { FieldSection } from '../../../components/Section';
import { Submit } from '../../../components/Submit';
import { LogoField } from '../components/LogoField';
import { companyFields } from '../domain/profile';
import { useCompanyForm } from '../hooks/useCompanyForm';

export function CompanyScreen(): ReactElement {
  const vm = useCompanyForm();
  const bind = (name: keyof typeof companyFields) => ({
    control: vm.control,
    name,
    parse: companyFields[name],
  });
  return (
    <Screen
      title={vm.isFirstRun ? 'Company Setup' : 'Company profile'}
      isTop={vm.isFirstRun}
      footer={<Submit label="Save" action={vm.saving} onPress={vm.save} />}
    >
      <Scroller>
        {vm.isFirstRun && <AppText tone="muted">{vm.intro}</AppText>}
        <FieldSection title="Company">
          <FormField label="Company name" kind="name" placeholder="Required" {...bind('name')} />
          <FormField
            label="License number"
            kind="code"
            placeholder="Required"
            {...bind('licenseNumber')}
          />
          <LogoField logo={vm.logo} hasBacking={vm.hasLogoBacking} onChange={vm.setLogo} />
        </FieldSection>
        <FieldSection title="Contact">
          <FormField label="Phone" kind="phone" {...bind('phone')} />
          <FormField label="E-mail" kind="email" {...bind('email')} />
          <FormField label="Address" kind="address" {...bind('address')} />
        </FieldSection>
        <FieldSection title="On each quote">
          <FormField
            label="Default tax rate %"
            kind="number"
            placeholder="0"
            {...bind('defaultTaxRate')}
          />
          <FormField label="Quote validity in days" kind="number" {...bind('validityDays')} />
          <FormField
            label="Footer note"
            kind="paragraph"
            hint="Prints at the end of every quote."
            {...bind('footerNote')}
          />
        </FieldSection>
      </Scroller>
      {!vm.isFirstRun && <LeaveGuard hasChanges={vm.hasChanges} isSaved={vm.isSaved} />}
    </Screen>
  );
}
