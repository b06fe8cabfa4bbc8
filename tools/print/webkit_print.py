"""Prints HTML with WebKitGTK.

Each line of stdin is {"html", "width", "height"}, in points. Each line of stdout answers one,
with {"pdf": base64} or {"error": message}.
"""

import base64
import json
import sys
import tempfile
from pathlib import Path

import gi

gi.require_version("Gtk", "3.0")
gi.require_version("WebKit2", "4.1")
from gi.repository import GLib, Gtk, WebKit2

TIMEOUT_SECONDS = 120


def open_view() -> WebKit2.WebView:
    # With hinting, words come apart when the text is extracted.
    Gtk.Settings.get_default().set_property("gtk-xft-hinting", 0)
    Gtk.Settings.get_default().set_property("gtk-xft-hintstyle", "hintnone")
    settings = WebKit2.Settings(
        enable_javascript=False,
        hardware_acceleration_policy=WebKit2.HardwareAccelerationPolicy.NEVER,
    )
    return WebKit2.WebView(web_context=WebKit2.WebContext.new_ephemeral(), settings=settings)


def run_until(source, signal: str, start, is_done=lambda *_: True) -> None:
    loop = GLib.MainLoop()
    handler = source.connect(signal, lambda _, *details: is_done(*details) and loop.quit())
    timer = GLib.timeout_add_seconds(TIMEOUT_SECONDS, loop.quit)
    start()
    loop.run()
    source.disconnect(handler)
    if GLib.MainContext.default().find_source_by_id(timer) is None:
        raise TimeoutError(f"no {signal} signal within {TIMEOUT_SECONDS} s")
    GLib.source_remove(timer)


def page_setup(width: float, height: float) -> Gtk.PageSetup:
    setup = Gtk.PageSetup()
    setup.set_paper_size(Gtk.PaperSize.new_custom("sheet", "sheet", width, height, Gtk.Unit.POINTS))
    for side in ("top", "bottom", "left", "right"):
        getattr(setup, f"set_{side}_margin")(0, Gtk.Unit.POINTS)
    return setup


def print_pdf(view: WebKit2.WebView, job: dict, target: Path) -> bytes:
    run_until(
        view,
        "load-changed",
        lambda: view.load_html(job["html"], None),
        lambda event: event == WebKit2.LoadEvent.FINISHED,
    )
    settings = Gtk.PrintSettings()
    settings.set_printer("Print to File")
    settings.set("output-file-format", "pdf")
    settings.set("output-uri", target.as_uri())
    operation = WebKit2.PrintOperation.new(view)
    operation.set_print_settings(settings)
    operation.set_page_setup(page_setup(job["width"], job["height"]))
    run_until(operation, "finished", operation.print_)
    return target.read_bytes()


def main() -> None:
    view = open_view()
    for line in sys.stdin:
        with tempfile.TemporaryDirectory() as folder:
            try:
                pdf = print_pdf(view, json.loads(line), Path(folder, "document.pdf"))
                answer = {"pdf": base64.b64encode(pdf).decode()}
            except OSError as error:
                answer = {"error": str(error)}
        print(json.dumps(answer), flush=True)


main()
