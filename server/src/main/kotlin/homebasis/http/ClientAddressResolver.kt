package homebasis.http

import homebasis.settings.Settings
import io.micronaut.http.HttpRequest
import io.netty.util.NetUtil
import jakarta.inject.Singleton
import java.net.InetAddress
import java.net.InetSocketAddress

/** Some proxies write `203.0.113.7:51000` or `[2001:db8::7]:51000`. */
private val ADDRESS_WITH_PORT = Regex("""^([\d.]+|\[.+]):\d+$""")

@Singleton
class ClientAddressResolver(private val settings: Settings) {
    /** The nearest hop that is not in TRUSTED_PROXIES. Earlier X-Forwarded-For entries can be forged by the client. */
    fun resolveAddress(request: HttpRequest<*>): InetAddress {
        var client = request.remoteAddress.address
        for (hop in request.headers.getAll("X-Forwarded-For").flatMap { it.split(',') }.asReversed()) {
            if (settings.trustedProxies.none { it.matches(InetSocketAddress(client, 0)) }) break
            client = NetUtil.createInetAddressFromIpAddressString(hop.trim().replace(ADDRESS_WITH_PORT, "$1")) ?: break
        }
        return client
    }
}
