import { Children, Fragment, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { createThemedStyles } from '@/src/theme/usePalette';

import { Card } from './Card';
import { Section, type SectionProps } from './Section';

type GroupedListProps = SectionProps & {
  /** Left inset of the separators; the default aligns them with the text of rows with an icon. */
  separatorInset?: number;
};

/** A card of ListRows with hairlines between them. */
export function GroupedList({
  children,
  separatorInset = 50,
  ...sectionProps
}: GroupedListProps): ReactElement {
  const styles = useStyles();
  return (
    <Section {...sectionProps}>
      <Card>
        {Children.toArray(children).map((row, index) => (
          <Fragment key={(row as ReactElement).key}>
            {index > 0 && <View style={[styles.separator, { marginLeft: separatorInset }]} />}
            {row}
          </Fragment>
        ))}
      </Card>
    </Section>
  );
}

const useStyles = createThemedStyles((palette) => ({
  separator: { height: StyleSheet.hairlineWidth, backgroundColor: palette.hairline },
}));
