@import '@ionic/angular/css/core.css';
@import '@ionic/angular/css/normalize.css';
@import '@ionic/angular/css/structure.css';
@import './theme/colours.css';
@import './theme/frame.css';
@import './theme/parts.css';
