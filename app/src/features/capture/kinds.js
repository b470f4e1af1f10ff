export const KIND_CHOICES = {
  lead: {
    icon: 'account-star-outline',
    title: 'Lead',
    subtitle: 'An opportunity to follow up until it is won or lost',
  },
  contact: {
    icon: 'card-account-details-outline',
    title: 'Contact',
    subtitle: 'A lasting relationship, outside the pipeline',
  },
};

export const KIND_OPTIONS = Object.entries(KIND_CHOICES).map(([value, choice]) => ({
  value,
  icon: choice.icon,
  label: choice.title,
  description: choice.subtitle,
}));
