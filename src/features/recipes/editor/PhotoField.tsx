import ImagePlus from 'lucide-react-native/icons/image-plus';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { FoodTile, Icon, IconButton, Row, Text, Touchable, useToast } from '@/components';
import { useServices } from '@/services/ServicesContext';
import { useRecipePhotoUri } from '@/store/plans';
import { createStyles, radius, spacing } from '@/theme';

import type { RecipeFormControl } from './recipeForm';

export function PhotoField({ control }: { control: RecipeFormControl }): ReactElement {
  const { t } = useTranslation('recipes');
  const styles = useStyles();
  const { images } = useServices();
  const showToast = useToast();
  const { field: fileField } = useController({ control, name: 'photoFileName' });
  const { field: newPhotoField } = useController({ control, name: 'newPhotoUri' });
  const storedUri = useRecipePhotoUri({ photoFileName: fileField.value ?? undefined });
  const photoUri = newPhotoField.value ?? storedUri;

  async function pickPhoto(): Promise<void> {
    try {
      const image = await images.pickImage();
      if (image) newPhotoField.onChange(image.uri);
    } catch {
      showToast({ message: t('editor.photoFailed') });
    }
  }

  function removePhoto(): void {
    fileField.onChange(null);
    newPhotoField.onChange(null);
  }

  if (photoUri === undefined) {
    return (
      <Touchable onPress={() => void pickPhoto()} style={styles.placeholder}>
        <Icon icon={ImagePlus} size={24} color="primary" />
        <Text variant="rowTitle" color="primary">
          {t('editor.addPhoto')}
        </Text>
      </Touchable>
    );
  }
  return (
    <View>
      <FoodTile photoUri={photoUri} size={200} style={styles.photo} />
      <Row style={styles.actions}>
        <IconButton
          variant="media"
          icon={ImagePlus}
          label={t('editor.changePhoto')}
          onPress={pickPhoto}
        />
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
    alignItems: 'center',
    gap: spacing.xs,
    padding: spacing.xxl,
    borderRadius: radius.card,
    backgroundColor: colors.primaryTint,
  },
  photo: { width: '100%', borderRadius: radius.card },
  actions: { position: 'absolute', top: spacing.sm, right: spacing.sm },
}));
