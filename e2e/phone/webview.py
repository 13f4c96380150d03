"""A WebKit WebView that is set up as the iPhone's is. It speaks JSON lines on stdin and stdout."""
import json
import sys

import gi

gi.require_versions({"Gtk": "3.0", "WebKit2": "4.1"})
from gi.repository import GLib, Gtk, WebKit2

url, start_script = sys.argv[1], open(sys.argv[2]).read()
content = WebKit2.UserContentManager()
content.add_script(
    WebKit2.UserScript.new(
        start_script, WebKit2.UserContentInjectedFrames.ALL_FRAMES, WebKit2.UserScriptInjectionTime.START
    )
)


def report(handler, text):
    print(json.dumps([handler, text]), flush=True)


for name in ("ReactNativeWebView", "test"):
    content.register_script_message_handler(name)
    content.connect(
        f"script-message-received::{name}",
        lambda _, result, name: report(name, result.get_js_value().to_string()),
        name,
    )

view = WebKit2.WebView(user_content_manager=content, web_context=WebKit2.WebContext.new_ephemeral())
view.get_settings().set_allow_file_access_from_file_urls(True)
view.connect("web-process-terminated", lambda *_: Gtk.main_quit())
window = Gtk.Window(default_width=390, default_height=844)
window.add(view)
window.show_all()
view.load_uri(url)


def run_script(channel, _condition):
    line = channel.readline()
    if line:
        view.evaluate_javascript(json.loads(line), -1, None, None, None, None)
    else:
        Gtk.main_quit()
    return bool(line)


GLib.io_add_watch(GLib.IOChannel.unix_new(0), GLib.PRIORITY_DEFAULT, GLib.IO_IN | GLib.IO_HUP, run_script)
Gtk.main()
