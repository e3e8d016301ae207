import { StyleSheet, View } from 'react-native';

import { Card } from '../../shared/components/Card';
import { RadioIcon } from '../../shared/components/RadioIcon';
import { Row } from '../../shared/components/Stack';
import { Text } from '../../shared/components/Text';
import { PLANS_BY_PRODUCT_ID } from '../../shared/content/premium';
import {
  calculateYearlySavingPercentage,
  PRODUCT_IDS,
  YEARLY_PRODUCT_ID,
} from '../../shared/domain/premium';
import { applyOpacity, colors, radii, sizes, spacing } from '../../shared/theme';

// A larger tag would cover the product's name.
const MAX_TAG_FONT_SCALE = 1.2;

function ProductOption({ product, savingPercentage, isSelected, onPress }) {
  const { name, period } = PLANS_BY_PRODUCT_ID[product.id];
  const savingText = savingPercentage > 0 ? `Save ${savingPercentage}%` : null;

  return (
    <Card
      role="radio"
      aria-checked={isSelected}
      aria-label={[name, `${product.displayPrice} a ${period}`, savingText]
        .filter(Boolean)
        .join(', ')}
      gap="none"
      onPress={onPress}
      style={[styles.option, isSelected && styles.selected]}
    >
      <Row gap="xs" justify="space-between">
        <Text variant="captionStrong">{name}</Text>
        <RadioIcon isSelected={isSelected} size={sizes.mediumIcon} />
      </Row>
      <Row wrap gap="xs" align="baseline">
        <Text variant="headline" numberOfLines={1} adjustsFontSizeToFit>
          {product.displayPrice}
        </Text>
        <Text variant="tiny" color="textSecondary">{`a ${period}`}</Text>
      </Row>
      {savingText !== null && (
        <View style={styles.savingTag}>
          <Text variant="label" color="textOnPrimary" maxFontSizeMultiplier={MAX_TAG_FONT_SCALE}>
            {savingText}
          </Text>
        </View>
      )}
    </Card>
  );
}

export function ProductPicker({ products, selectedProductId, onChange }) {
  const yearlySavingPercentage = calculateYearlySavingPercentage(products);

  return (
    <Row role="radiogroup" aria-label="Plan" gap="sm" align="stretch" style={styles.picker}>
      {products.map(product => (
        <ProductOption
          key={product.id}
          product={product}
          savingPercentage={product.id === YEARLY_PRODUCT_ID ? yearlySavingPercentage : 0}
          isSelected={product.id === selectedProductId}
          onPress={() => onChange(product.id)}
        />
      ))}
    </Row>
  );
}

/** Occupies the space of ProductPicker while the prices load. */
export function ProductPickerSkeleton() {
  return (
    <Row aria-hidden gap="sm" align="stretch" style={styles.picker}>
      {PRODUCT_IDS.map(productId => (
        <Card key={productId} gap="sm" style={styles.option}>
          <Text variant="captionStrong" color="textSecondary">
            {PLANS_BY_PRODUCT_ID[productId].name}
          </Text>
          <View style={styles.skeletonBar} />
        </Card>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  picker: { marginTop: spacing.sm, marginBottom: spacing.xs },
  option: { flex: 1, padding: spacing.md, borderRadius: radii.md, overflow: 'visible' },
  savingTag: {
    position: 'absolute',
    top: -9,
    left: spacing.md,
    paddingHorizontal: 6,
    paddingVertical: 1,
    borderRadius: radii.pill,
    backgroundColor: colors.amber,
  },
  selected: { borderColor: colors.primary, backgroundColor: applyOpacity(colors.primary, 0.14) },
  skeletonBar: {
    width: '65%',
    height: 16,
    borderRadius: radii.pill,
    backgroundColor: colors.surfaceRaised,
  },
});
