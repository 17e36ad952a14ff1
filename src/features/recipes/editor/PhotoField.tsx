import Camera from 'lucide-react-native/icons/camera';
import ImagePlus from 'lucide-react-native/icons/image-plus';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Linking, View } from 'react-native';

import { FoodTile, Icon, IconButton, Row, Text, Touchable, useToast } from '@/components';
import type { ImageService } from '@/services/images/ImageService';
import { useServices } from '@/services/ServicesContext';
import { useRecipePhotoUri } from '@/store/plans';
import { createStyles, radius, spacing } from '@/theme';

import type { RecipeFormControl } from './recipeForm';

export function PhotoField({ control }: { control: RecipeFormControl }): ReactElement {
  const { t } = useTranslation(['recipes', 'common']);
  const styles = useStyles();
  const { images } = useServices();
  const showToast = useToast();
  const { field: fileField } = useController({ control, name: 'photoFileName' });
  const { field: newPhotoField } = useController({ control, name: 'newPhotoUri' });
  const storedUri = useRecipePhotoUri({ photoFileName: fileField.value ?? undefined });
  const photoUri = newPhotoField.value ?? storedUri;

  async function acquirePhoto(getImage: ImageService['captureImage']): Promise<void> {
    try {
      const image = await getImage();
      if (image === 'permission_denied') {
        showToast({
          message: t('editor.cameraDenied'),
          action: {
            label: t('common:actions.openSettings'),
            onPress: () => Linking.openSettings(),
          },
        });
      } else if (image) newPhotoField.onChange(image.uri);
    } catch {
      showToast({ message: t('editor.photoFailed') });
    }
  }

  const sources = [
    {
      icon: Camera,
      label: t('editor.takePhoto'),
      onPress: () => acquirePhoto(() => images.captureImage()),
    },
    {
      icon: ImagePlus,
      label: t('editor.choosePhoto'),
      onPress: () => acquirePhoto(() => images.pickImage()),
    },
  ];

  function removePhoto(): void {
    fileField.onChange(null);
    newPhotoField.onChange(null);
  }

  if (photoUri === undefined) {
    return (
      <Row gap="md" align="stretch">
        {sources.map(({ icon, label, onPress }) => (
          <Touchable key={label} onPress={() => void onPress()} style={styles.placeholder}>
            <Icon icon={icon} size={24} color="primary" />
            <Text variant="rowTitle" color="primary" align="center">
              {label}
            </Text>
          </Touchable>
        ))}
      </Row>
    );
  }
  return (
    <View>
      <FoodTile photoUri={photoUri} size={200} style={styles.photo} />
      <Row style={styles.actions}>
        {sources.map((source) => (
          <IconButton key={source.label} variant="media" {...source} />
        ))}
        <IconButton
          variant="media"
          icon={X}
          label={t('editor.removePhoto')}
          onPress={removePhoto}
        />
      </Row>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  placeholder: {
    flex: 1,
    alignItems: 'center',
    gap: spacing.xs,
    paddingVertical: spacing.xxl,
    paddingHorizontal: spacing.sm,
    borderRadius: radius.card,
    backgroundColor: colors.primaryTint,
  },
  photo: { width: '100%', borderRadius: radius.card },
  actions: { position: 'absolute', top: spacing.sm, right: spacing.sm },
}));
