package homebasis.http

import homebasis.settings.Settings
import io.micronaut.core.annotation.Order
import io.micronaut.core.order.Ordered
import io.micronaut.http.HttpHeaders
import io.micronaut.http.MutableHttpResponse
import io.micronaut.http.annotation.ResponseFilter
import io.micronaut.http.annotation.ServerFilter

private val CONTENT_SECURITY_POLICY = listOf(
    "default-src 'none'",
    // pdf.js decodes scanned pages in WebAssembly. This allows no eval of JavaScript.
    "script-src 'self' 'wasm-unsafe-eval'",
    // react-native-web writes its styles into the page.
    "style-src 'self' 'unsafe-inline'",
    "img-src 'self' blob: data:",
    "font-src 'self' blob: data:",
    "connect-src 'self'",
    "worker-src 'self'",
    "manifest-src 'self'",
    "base-uri 'none'",
    "form-action 'self'",
    "frame-ancestors 'none'",
).joinToString("; ")

@ServerFilter(ServerFilter.MATCH_ALL_PATTERN)
@Order(Ordered.HIGHEST_PRECEDENCE)
class SecurityHeaders(settings: Settings) {
    private val defaults = buildMap {
        put("Content-Security-Policy", CONTENT_SECURITY_POLICY)
        put("Cross-Origin-Opener-Policy", "same-origin")
        put("Cross-Origin-Resource-Policy", "same-origin")
        put("Permissions-Policy", "geolocation=(), microphone=(), payment=()")
        put("Referrer-Policy", "no-referrer")
        put("X-Content-Type-Options", "nosniff")
        put("X-Frame-Options", "DENY")
        put(HttpHeaders.CACHE_CONTROL, "no-store")
        if (settings.publicUrl.startsWith("https:")) put("Strict-Transport-Security", "max-age=31536000")
    }

    @ResponseFilter
    fun addHeaders(response: MutableHttpResponse<*>) {
        for ((name, value) in defaults) if (!response.headers.contains(name)) response.header(name, value)
    }
}
