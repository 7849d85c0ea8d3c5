/** A part of a text that both the app and the web pages show. */
export type Topic = {
  subject:
    'email' | 'profile' | 'location' | 'chats' | 'company' | 'diagnostics' | 'deletion' | 'conduct';
  title: string;
  paragraphs: string[];
};
