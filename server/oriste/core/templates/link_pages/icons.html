<svg class="icon-definitions" aria-hidden="true">
  <symbol id="icon-phone" viewBox="0 0 24 24"><path d="M6.5 3.5h2l2 5-2.2 1.7a11 11 0 0 0 5.5 5.5l1.7-2.2 5 2v2a3 3 0 0 1-3 3c-7.5 0-14-6.5-14-14a3 3 0 0 1 3-3z"/></symbol>
  <symbol id="icon-check" viewBox="0 0 24 24"><path d="m5 12.5 4.5 4.5 9.5-10"/></symbol>
  <symbol id="icon-close" viewBox="0 0 24 24"><path d="m6 6 12 12M18 6 6 18"/></symbol>
  <symbol id="icon-clock" viewBox="0 0 24 24"><circle cx="12" cy="12" r="9"/><path d="M12 7v5.5l3.5 2"/></symbol>
  <symbol id="icon-document" viewBox="0 0 24 24"><path d="M6 3h8l5 5v13H6zM14 3v5h5M9 13h7M9 17h5"/></symbol>
  <symbol id="icon-unknown" viewBox="0 0 24 24"><circle cx="12" cy="12" r="9"/><path d="M9.5 9.5a2.5 2.5 0 1 1 3.7 2.2c-.8.5-1.2 1-1.2 1.8M12 17v.1"/></symbol>
  <symbol id="icon-camera" viewBox="0 0 24 24"><path d="M3 7.5h4l2-3h6l2 3h4v12H3z"/><circle cx="12" cy="13" r="3.5"/></symbol>
  <symbol id="icon-gallery" viewBox="0 0 24 24"><rect x="3" y="4" width="18" height="16" rx="2.5"/><path d="m3 16 5-5 5 5 3-2.5 5 4"/><circle cx="15.5" cy="8.5" r="1.2"/></symbol>
</svg>
