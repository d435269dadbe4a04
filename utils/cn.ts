/** Joins conditional class names; a later class overrides an earlier one. */
export { twMerge as cn } from 'tailwind-merge'
