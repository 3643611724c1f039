import backup from './backup.json';
import card from './card.json';
import common from './common.json';
import desktop from './desktop.json';
import goals from './goals.json';
import images from './images.json';
import pro from './pro.json';
import sync from './sync.json';
import widgets from './widgets.json';

export const en = { backup, card, common, desktop, goals, images, pro, sync, widgets };
