import type { ReactElement } from 'react';

import { useLengthUnit } from '../../hooks/useSettings';
import { getUnitLabel, type Quantity } from '../../services/units';
import { NumberField, type NumberFieldProps } from './NumberField';

export interface QuantityFieldProps extends Omit<NumberFieldProps, 'unitLabel' | 'allowsFractions'> {
  quantity: Quantity;
}

/** A `NumberField` in the user's unit for `quantity`. */
export function QuantityField({ quantity, ...props }: QuantityFieldProps): ReactElement {
  const unit = useLengthUnit();
  const allowsFractions = quantity === 'distance' && unit === 'mil';
  return <NumberField unitLabel={getUnitLabel(quantity, unit)} allowsFractions={allowsFractions} {...props} />;
}
