import type { ReactElement } from 'react';
import { View } from 'react-native';

import { StoredImage } from '../../components/stored-image';
import type { Settings } from '../../domain/records/settings';
import { Card } from '../../ui/card';
import { Row, Stack } from '../../ui/stack';
import { Text } from '../../ui/text';
import { createThemedStyles, ThemeProvider } from '../../ui/theme';
import { radii } from '../../ui/tokens';

function ReportPage({ settings }: { settings: Settings }): ReactElement {
  const styles = useStyles();
  const { companyName, companyLogoPath, reportHeadings } = settings;
  const { title, summary, findings, signOff } = reportHeadings;
  return (
    <Card role="group" aria-label="Report preview">
      <Row justify="space-between" gap="md">
        <Stack gap="none" flex={1}>
          {!!companyName && (
            <Text variant="captionStrong" color="secondary">
              {companyName}
            </Text>
          )}
          <Text variant="heading" color="accent">
            {title}
          </Text>
        </Stack>
        {companyLogoPath && (
          <StoredImage
            path={companyLogoPath}
            label="Company logo"
            contentFit="contain"
            style={styles.logo}
          />
        )}
      </Row>
      <View style={styles.rule} />
      {[summary, findings, signOff].map((heading, index) => (
        <Stack key={index} gap="xs">
          <Text variant="captionStrong">{heading}</Text>
          <View style={styles.textLine} />
          <View style={[styles.textLine, styles.lastTextLine]} />
        </Stack>
      ))}
    </Card>
  );
}

/** An outline of the report with the current settings, light in both themes like the PDF. */
export function ReportPreview({ settings }: { settings: Settings }): ReactElement {
  return (
    <ThemeProvider preference="light">
      <ReportPage settings={settings} />
    </ThemeProvider>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  logo: { width: 96, height: 48, backgroundColor: colors.surface },
  rule: { height: 2, backgroundColor: colors.accent },
  textLine: { height: 5, borderRadius: radii.pill, backgroundColor: colors.divider },
  lastTextLine: { width: '60%' },
}));
