import type { ReactElement, ReactNode } from 'react';

import { Column, Row, Text } from '@/components';

interface CardHeadingProps {
  label: string;
  /** Without a value only the label is shown. */
  value?: string;
  unit?: string;
  isProminent?: boolean;
  trailing?: ReactNode;
}

export function CardHeading({
  label,
  value,
  unit,
  isProminent,
  trailing,
}: CardHeadingProps): ReactElement {
  return (
    <Row justify="space-between" wrap>
      <Column gap="xs" style={{ flexShrink: 1 }}>
        <Text variant="label" role="heading">
          {label}
        </Text>
        {value !== undefined && (
          <Row gap="xs" align="baseline" wrap accessible>
            <Text variant={isProminent ? 'display' : 'heading'} weight="bold" isTabular>
              {value}
            </Text>
            <Text variant="supporting">{unit}</Text>
          </Row>
        )}
      </Column>
      {trailing}
    </Row>
  );
}
