/** Joins the controls to the phone, whether it is in their frame or in another tab. */
export default new BroadcastChannel("phone");
