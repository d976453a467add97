export const news = {
  title: "News and events",
  refresh: "Check again",
  publishedOn: "Published {{date}}",
  imageLabel: "Picture for {{title}}",
  unavailable: { title: "No longer available", message: "This has expired or was removed." },
  news: { tab: "News", emptyTitle: "No news yet", emptyMessage: "Motoring stories and tips will appear here." },
  events: {
    tab: "Events",
    detailTitle: "Event",
    emptyTitle: "No events yet",
    emptyMessage: "Motor shows and meet-ups across Indonesia will appear here.",
    ended: "Ended",
    inDays_one: "In {{count}} day",
    inDays_other: "In {{count}} days",
  },
};
