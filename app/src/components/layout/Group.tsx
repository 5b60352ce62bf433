import { Children, type ReactNode } from 'react';
import { View } from 'react-native';
import { spacing, themedStyles } from '../../theme';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { SectionTitle } from '../common/SectionTitle';

interface Props {
  title?: string;
  /** Small print under the group. */
  note?: string;
  /** The children are rows, divided by hairlines, rather than fields. */
  rows?: boolean;
  children: ReactNode;
}

/** A card of fields or rows under a caption, as in a settings screen. */
export function Group({ title, note, rows, children }: Props) {
  const styles = useStyles();
  return (
    <View style={styles.group}>
      {title ? <SectionTitle>{title}</SectionTitle> : null}
      <Card flush={rows} style={!rows && styles.fields}>
        {rows
          ? Children.map(Children.toArray(children), (row, index) => (
              <View style={index > 0 && styles.divided}>{row}</View>
            ))
          : children}
      </Card>
      {note ? (
        <AppText variant="secondary" color="secondaryText" style={styles.note}>
          {note}
        </AppText>
      ) : null}
    </View>
  );
}

const useStyles = themedStyles(colors => ({
  group: { gap: spacing.sm },
  fields: { gap: spacing.lg },
  divided: { borderTopWidth: 1, borderColor: colors.border },
  note: { marginHorizontal: spacing.xs },
}));
