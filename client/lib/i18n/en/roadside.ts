export const roadside = {};
