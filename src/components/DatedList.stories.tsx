import type { Meta, StoryObj } from '@storybook/react-native';
import { action } from 'storybook/actions';

import { DatedList } from './DatedList';
import { EmptyState } from './EmptyState';
import { InnerScreen } from './InnerScreen';
import { Row } from './Row';

const ITEMS = [
  { id: 'Screen break', localDate: '2027-01-07' },
  { id: 'Morning wake-up', localDate: '2027-01-07' },
  { id: 'Calm breathing', localDate: '2027-01-06' },
  { id: 'Full range', localDate: '2026-12-30' },
];

const QUERY = {
  status: 'ready',
  items: ITEMS,
  hasMore: false,
  loadMore: action('loadMore'),
  retry: action('retry'),
} as const;

const meta = {
  title: 'Screens/DatedList',
  component: DatedList,
  parameters: { layout: 'fullscreen' },
  args: {
    query: QUERY,
    today: '2027-01-07',
    ItemComponent: ({ item }) => <Row icon="check" title={item.id} />,
    emptyState: <EmptyState icon="insights" title="No sessions yet" />,
  },
  render: (args) => (
    <InnerScreen
      title="History"
      renderList={(listProps) => <DatedList {...listProps} {...args} />}
    />
  ),
} satisfies Meta<typeof DatedList>;

export default meta;

type Story = StoryObj<typeof meta>;

export const Grouped: Story = {};

export const Empty: Story = { args: { query: { ...QUERY, items: [] } } };

export const FailedPage: Story = { args: { query: { ...QUERY, status: 'error' } } };
