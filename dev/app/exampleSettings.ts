/** A reserved domain: mail to it reaches nobody. */
export const EXAMPLE_CONTACT_EMAIL = 'hello@thereby.example';
