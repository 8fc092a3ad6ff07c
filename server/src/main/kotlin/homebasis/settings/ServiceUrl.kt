package homebasis.settings

import java.net.URI
import java.net.URLDecoder

/** `scheme://user:password@host:port/path?query` */
class ServiceUrl(text: String, vararg schemes: String) {
    val scheme: String = text.substringBefore("://").also { require(it in schemes) }

    // URL supports only known schemes, but unlike URI it parses host names with an underscore, common in containers.
    private val url = URI("http" + text.removePrefix(scheme)).toURL()
    private val credentials =
        url.userInfo?.split(':', limit = 2).orEmpty().map { URLDecoder.decode(it.replace("+", "%2B"), Charsets.UTF_8) }

    val user: String? = credentials.getOrNull(0)
    val password: String? = credentials.getOrNull(1)
    val host: String = url.host.also { require(it.isNotEmpty()) }
    val port: Int? = url.port.takeIf { it != -1 }
    val path: String = url.path
    val query: String? = url.query
}
