import { Image } from 'expo-image';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { SPACING } from '@/constants/tokens';
import { isImageType } from '@/domain/document';
import { useThemeColors } from '@/hooks/useThemeColors';
import { getFileExtension } from '@/utils/fileName';

import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';

interface FileThumbnailProps {
  /** Null for a missing file, and undefined while it loads. */
  uri: string | null | undefined;
  fileName: string;
  mimeType: string;
  style?: StyleProp<ViewStyle>;
}

function ThumbnailContent({ uri, fileName, mimeType }: FileThumbnailProps): ReactNode {
  const { t } = useTranslation();
  const [hasFailed, setHasFailed] = useState(false);

  if (uri === undefined) return null;
  if (uri === null) {
    return (
      <>
        <Icon name="alert-circle-outline" size={32} color="dangerText" />
        <AppText variant="badge" color="dangerText" isCentered>
          {t('handbook.fileMissing')}
        </AppText>
      </>
    );
  }
  if (isImageType(mimeType) && !hasFailed) {
    // The default cache policy would leave a copy of the document on disk.
    return (
      <Image
        source={{ uri }}
        cachePolicy="memory"
        contentFit="contain"
        onError={() => setHasFailed(true)}
        style={styles.image}
      />
    );
  }
  return (
    <>
      <Icon name="document-text-outline" size={40} />
      <AppText aria-hidden variant="badge" color="primaryText">
        {getFileExtension(fileName).slice(1).toUpperCase()}
      </AppText>
    </>
  );
}

export function FileThumbnail({ style, ...contentProps }: FileThumbnailProps): ReactNode {
  const colors = useThemeColors();
  return (
    <View style={[styles.frame, { backgroundColor: colors.border }, style]}>
      <ThumbnailContent key={contentProps.fileName} {...contentProps} />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    height: 116,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
    padding: SPACING.sm,
  },
  image: { width: '100%', height: '100%' },
});
