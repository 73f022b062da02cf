const THEME_PROPERTIES =
  '/^(fontSize|lineHeight|border.*Radius|padding.*|margin.*|gap|rowGap|columnGap)$/';

const RAW_STYLE_VALUES = [
  {
    selector: 'Literal[value=/^(#[0-9a-f]{3,8}$|rgba?\\(|hsla?\\()/i]',
    message: 'Take colours from the theme.',
  },
  {
    selector: `Property[key.name=${THEME_PROPERTIES}] > Literal.value[raw=/^[1-9]/]`,
    message: 'Take type sizes, radii and spacing from the theme.',
  },
];

const UNSUPPORTED_INTL = [
  {
    selector:
      'MemberExpression[object.name="Intl"][property.name!=/^(Collator|NumberFormat|DateTimeFormat)$/]',
    message: 'Hermes implements only Intl.Collator, Intl.NumberFormat and Intl.DateTimeFormat.',
  },
  {
    selector: 'Property[key.name="style"][value.value="unit"]',
    message: 'Hermes formats style "unit" incorrectly on iOS.',
  },
  {
    selector: 'MemberExpression[property.name=/^(formatRange|toSorted)$/]',
    message: 'Hermes does not implement this method.',
  },
];

const STRAY_SPACE = {
  selector: 'JSXExpressionContainer > Literal[value=" "]',
  message: 'A string outside <Text> is an error on a phone, and messages are whole sentences.',
};

module.exports = { RAW_STYLE_VALUES, STRAY_SPACE, UNSUPPORTED_INTL };
