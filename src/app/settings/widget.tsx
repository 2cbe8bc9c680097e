export { WidgetScreen as default } from '@/features/widget-settings/WidgetScreen';
