export const inbox = {
  title: "Inbox",
  messageTitle: "Message",
  buttonLabel_one: "Inbox, {{count}} unread message",
  buttonLabel_other: "Inbox, {{count}} unread messages",
  unread: "Unread",
  unreadCount_one: "{{count}} unread",
  unreadCount_other: "{{count}} unread",
  allRead: "All read",
  empty: {
    title: "No messages",
    message: "Offers and notices from us will arrive here.",
    action: "Read the news",
  },
  delete: {
    label: "Delete message",
    title: "Delete this message?",
    message: "It will leave your inbox, and you can't get it back.",
    done: "Message deleted",
  },
};
