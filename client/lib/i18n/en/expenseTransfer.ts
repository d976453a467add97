export const expenseTransfer = {};
