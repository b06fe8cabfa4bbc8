import type { ReactElement } from 'react';
import { Image, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { FieldError } from '../../../components/Field';
import { useAction } from '../../../infrastructure/hooks/useAction';
import { useService } from '../../../infrastructure/services';
import { LOGOS } from '../application/Logos';
import type { Logo } from '../domain/letterhead';
import { useLogoImage } from '../hooks/useLogoImage';

// The colors of the paper and of the backing, whatever the app's theme.
const GROUNDS = { paper: { backgroundColor: '#FFFFFF' }, backing: { backgroundColor: '#0F172A' } };

interface Props {
  logo: Logo | null;
  hasBacking: boolean;
  onChange: (logo: Logo | null) => void;
}

export function LogoField({ logo, hasBacking, onChange }: Props): ReactElement {
  const logos = useService(LOGOS);
  const uri = useLogoImage(logo);
  const picking = useAction(() => logos.pick(), {
    failure: 'Could not add the logo. Try again.',
    onDone: picked => picked && onChange(picked),
  });
  return (
    <View className="gap-1.5">
      <AppText variant="label">Logo</AppText>
      {uri !== null && (
        <View
          className="rounded-xl border border-edge p-3"
          style={hasBacking ? GROUNDS.backing : GROUNDS.paper}
        >
          <Image source={{ uri }} resizeMode="contain" aria-label="Your logo" className="h-16" />
        </View>
      )}
      <View className="flex-row flex-wrap items-center gap-2">
        <Button
          kind="secondary"
          icon="image"
          label={logo ? 'Replace logo' : 'Choose logo'}
          className="grow"
          isBusy={picking.isBusy}
          onPress={picking.run}
        />
        {logo && <Button kind="link" label="Remove logo" onPress={() => onChange(null)} />}
      </View>
      <FieldError message={picking.error} />
      <AppText variant="caption" tone="muted">
        Optional. A PNG with a clear background looks best.
      </AppText>
    </View>
  );
}
